// Draws the bundled map again. Run it after a change to tiles/trainingGround or to the tile schema, and commit the result.
import {TRAINING_GROUND_PATH} from '../tiles/library.js';
import {buildTrainingGround} from '../tiles/trainingGround/build.js';

const {sizeBytes, warnings} = await buildTrainingGround(TRAINING_GROUND_PATH);

console.log([...warnings, `Wrote ${TRAINING_GROUND_PATH}, ${sizeBytes} bytes.`].join('\n'));
