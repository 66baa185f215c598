export { ActionMenu, type MenuAction } from './ActionMenu';
export { AdaptiveRow } from './AdaptiveRow';
export { Badge } from './Badge';
export { BottomBar } from './BottomBar';
export { Button, IconButton } from './Button';
export { Card, cardClasses, CardTitle } from './Card';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { ConfirmProvider } from './ConfirmProvider';
export { DateField } from './DateField';
export { Dial } from './Dial';
export { Dialog } from './Dialog';
export { DoubleTapGuard, useDoubleTapGuard } from './DoubleTapGuard';
export { EmptyState } from './EmptyState';
export { Fab } from './Fab';
export { Field, FieldError, type FieldProps } from './Field';
export { FontScaleLimit } from './FontScaleLimit';
export { Icon, IconBadge, RowBadge, type Tone } from './Icon';
export { IconText } from './IconText';
export { ListRow } from './ListRow';
export { Notice, NoticeButton } from './Notice';
export { Overlay, OverlayContent, OverlayHost } from './Overlay';
export { closeOverlays, recordOpener } from './overlayStack';
export { ProgressBar } from './ProgressBar';
export { Screen, ScreenFooter, StackScreen, TabScreen } from './Screen';
export { ScrollBody, ScrollScreen } from './ScrollScreen';
export { SearchField } from './SearchField';
export { SegmentedControl, type Option } from './SegmentedControl';
export { Stepper } from './Stepper';
export { SwitchRow } from './SwitchRow';
export { compactFontScale, prominentFontScale, Text, type TextProps } from './Text';
export { TextField, type TextFieldProps } from './TextField';
export { ThemeScope } from './ThemeScope';
export { ThumbnailRow } from './ThumbnailRow';
export {
  actionToastDurationMs,
  ToastHeightContext,
  ToastProvider,
  useToastClearance,
} from './ToastProvider';
