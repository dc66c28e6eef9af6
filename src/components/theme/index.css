@import '@ionic/vue/css/core.css';
@import '@ionic/vue/css/structure.css';
@import '@fontsource/source-serif-4/latin-600.css';
@import './tokens.css';
@import './ionic.css';
@import './elements.css';
@import './utilities.css';
