import {createDrawing} from './drawing.js';
import {startPage} from './page.js';

startPage({createDrawing});
