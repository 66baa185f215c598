export { Editor } from './components/Editor';
