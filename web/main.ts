import './zodWithoutEval';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import App from '../App';

// With no deadline a list draws its next rows only when the browser is idle, which a busy one never is.
InteractionManager.setDeadline(16);

createRoot(document.getElementById('root')!).render(createElement(App));
