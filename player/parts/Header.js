import {t} from '../lib/words.js';
import {useApp} from './AppContext.js';
import {IconOnlyButton} from './Button.js';

export const Header = ({title, subtitle, back = false, left, action}) => {
    const {navigation} = useApp();

    return (
        <header>
            <div>{back ? <IconOnlyButton icon="arrow-left" label={t('back')} onClick={navigation.back} /> : left}</div>
            <div className="titles">
                <h1>{title}</h1>
                {subtitle && <p>{subtitle}</p>}
            </div>
            <div>{action}</div>
        </header>
    );
};
