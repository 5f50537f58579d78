@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import './routes/app/theme/tokens.css';
@import './routes/app/theme/text.css';
@import './routes/app/theme/layout.css';
@import './routes/app/theme/controls.css';
@import './routes/app/theme/ionic.css';
