import Bug from 'lucide-react-native/icons/bug';
import Cherry from 'lucide-react-native/icons/cherry';
import Wheat from 'lucide-react-native/icons/wheat';

export const PRESET_CATEGORY_ICONS = { rice: Wheat, vegetable: Cherry, pest: Bug };
