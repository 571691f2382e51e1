import { startEarly } from '@/hooks/useStartup';

startEarly();
