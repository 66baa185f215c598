export { ShareImageScreen } from './components/ShareImageScreen';
