import production from '../../apps/client/app.json';

export default production.expo;
