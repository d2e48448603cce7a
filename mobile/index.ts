import './services/browserHistory';
import './store/alertEntry';
import 'expo-router/entry';
