import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
