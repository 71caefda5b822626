import {inkOn} from '../../rules/color.js';

export const FactionTag = ({faction}) =>
    faction ? (
        <span className="faction" style={{background: faction.color, color: inkOn(faction.color)}}>
            {faction.name}
        </span>
    ) : null;
