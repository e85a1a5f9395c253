import { PREMIUM_PHONE_STATE } from '../fakes/fakePhone';
import { history } from './chat';
import type { Scenario } from './scenario';

export const premiumUser: Scenario = { ...history, phoneState: PREMIUM_PHONE_STATE };

export const offline: Scenario = { phoneState: { isOnline: false } };
