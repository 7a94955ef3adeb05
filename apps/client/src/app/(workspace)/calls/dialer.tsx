import { getCallsComponent } from '#features/calls/lazy.ts';

export default getCallsComponent('DialerScreen');
