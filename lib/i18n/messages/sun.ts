import { defineMessages } from '../defineMessages';

export const sun = defineMessages({ en: {}, 'zh-TW': {} });
