import { LATER_SCREENS } from '@/components/navigation/laterScreens';

export default LATER_SCREENS.stats;
