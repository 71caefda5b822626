import {useState} from 'react';
import {useTheme} from '../../hooks/useTheme';
import {TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** Fields that most people never need, out of sight until asked for. `forceOpen` is for an error among them. */
export const Fold = ({label, startsOpen = false, forceOpen = false, children}) => {
    const {sheet} = useTheme();
    const [wanted, setWanted] = useState(startsOpen);
    const open = wanted || forceOpen;

    if (forceOpen && !wanted) {
        setWanted(true);
    }

    return (
        <>
            <Tappable label={label} aria-expanded={open} onPress={() => setWanted(!open)} style={[sheet.inline, {minHeight: TOUCH}]}>
                <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" />
                <Text variant="strong" tone="accent" style={sheet.grow}>
                    {label}
                </Text>
            </Tappable>
            {open ? children : null}
        </>
    );
};
