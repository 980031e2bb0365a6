// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from '@/navigation/App';

registerRootComponent(App);
