import {useContext} from 'react';
import {ToastContext} from '../contexts/ToastContext';

/** `toast(text, {tone: 'success' | 'info' | 'warning' | 'danger', onPress})` */
export const useToast = () => useContext(ToastContext);
