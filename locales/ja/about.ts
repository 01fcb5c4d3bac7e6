export const about = { guide: { title: '計算のしくみ' }, licenses: { title: 'ライセンス' } };
