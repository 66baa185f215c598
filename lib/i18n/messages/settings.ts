import { defineMessages } from '../defineMessages';

export const settings = defineMessages({ en: {}, 'zh-TW': {} });
