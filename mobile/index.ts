import './store/alertEntry';
import 'expo-router/entry';
