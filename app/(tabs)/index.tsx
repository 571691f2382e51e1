export { PlayScreen as default } from '@/components/play/PlayScreen';
