import {createContext} from 'react';

export const ToastStageContext = createContext(null);
