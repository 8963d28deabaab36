export { Tabs as TabNavigator } from 'expo-router/js-tabs';
