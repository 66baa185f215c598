import { defineMessages } from '../defineMessages';

export const suggestion = defineMessages({ en: {}, 'zh-TW': {} });
