import { defineMessages } from '../defineMessages';

export const panels = defineMessages({ en: {}, 'zh-TW': {} });
