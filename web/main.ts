import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {startServices} from '@/app/startServices';
import {name} from '../app.json';

startServices();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
