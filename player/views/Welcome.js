import logo from '../../public/images/icon.svg';
import {t} from '../lib/words.js';
import {CodeEntry} from '../parts/CodeEntry.js';

export const Welcome = () => (
    <main>
        <section className="welcome">
            <img src={logo} alt="" width="96" height="96" />
            <p className="title">{t('welcome.title')}</p>
            <p className="secondary">{t('welcome.text')}</p>
        </section>
        <CodeEntry />
    </main>
);
