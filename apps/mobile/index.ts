import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/background/task';
import { watchForUpgrades } from './src/device/upgrades';

registerRootComponent(App);
watchForUpgrades();
