import { defineMessages } from '../defineMessages';

export const weather = defineMessages({ en: {}, 'zh-TW': {} });
