import { defineMessages } from '../defineMessages';

export const editor = defineMessages({ en: {}, 'zh-TW': {} });
