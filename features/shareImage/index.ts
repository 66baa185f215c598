export { ShareImageForm } from './components/ShareImageForm';
