import './services/browserHistory';
import '@/store/alerts/alertEntry';
import 'expo-router/entry';
