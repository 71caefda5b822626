// A backup cannot know which codes were revoked after it, or who was removed. So a restored event is paused until a game master
// has looked: no code opens it, the timetable offers nothing, and nobody shares a position. What serves safety goes on.

import {codeProblems} from '../../rules/problems/codes.js';

export const requireNotPaused = ({pausedByRestore}) => {
    if (pausedByRestore) {
        throw codeProblems.pausedByRestore();
    }
};
