import type { ScreenEntry } from '../../shared/types/navigation';
import { ApiKeyFormScreen } from './screens/ApiKeyFormScreen';
import { ApiKeysScreen } from './screens/ApiKeysScreen';
import { WebhookFormScreen } from './screens/WebhookFormScreen';
import { WebhooksScreen } from './screens/WebhooksScreen';

const ability = 'manageAccounts';

export const integrationsScreens: ScreenEntry[] = [
  { name: 'ApiKeys', component: ApiKeysScreen, path: 'api-keys', ability },
  {
    name: 'ApiKeyForm',
    component: ApiKeyFormScreen,
    path: 'api-key-form/:id?',
    ability,
    modal: true,
  },
  { name: 'Webhooks', component: WebhooksScreen, path: 'webhooks', ability },
  {
    name: 'WebhookForm',
    component: WebhookFormScreen,
    path: 'webhook-form/:id?',
    ability,
    modal: true,
  },
];
