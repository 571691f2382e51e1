export { BackToPlay as default } from '@/components/shared/BackToPlay';
