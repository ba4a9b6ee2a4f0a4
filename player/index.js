import { render } from 'preact';
import { followEvent } from './following.js';
import { Page } from './Page.js';
import '@fontsource-variable/figtree/wght.css';
import './styles/base.css';
import './styles/controls.css';
import './styles/home.css';
import './styles/submit.css';
import './styles/board.css';

followEvent();
render(<Page />, document.getElementById('page'));
