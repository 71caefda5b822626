// Players draw nothing, so their page comes without the drawing library.
import {startPage} from './page.js';

startPage({});
