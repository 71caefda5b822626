import {createContext} from 'react';
import {TEXT_LIMITS} from '../Styles';

export const TextLimitContext = createContext(TEXT_LIMITS.page);
