import { defineMessages } from '../defineMessages';

export const tutorial = defineMessages({ en: {}, 'zh-TW': {} });
