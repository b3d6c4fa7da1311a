import './services/runtime-setup';
import 'expo-router/entry';
