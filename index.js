// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './global.css';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/app/App';
import {startServices} from './src/app/startServices';

startServices();
AppRegistry.registerComponent(name, () => App);
