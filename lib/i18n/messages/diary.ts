import { defineMessages } from '../defineMessages';

export const diary = defineMessages({ en: {}, 'zh-TW': {} });
