// Hermes has no Intl.PluralRules, and without it i18next silently picks English forms.
import 'intl-pluralrules';
