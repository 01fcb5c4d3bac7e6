import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * FlashList's cell container, without late layout events. FlashList 2.0.2 throws "index out of
 * bounds" when a cell reports its layout after the data has shrunk below that cell's index.
 */
export function ListCell({ onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
