import {useState} from 'react';
import {useServices} from '../../hooks/useServices';

/** Takes one photo: through the viewfinder on a phone, through the system's camera in a browser. `problem` is null, 'denied' or 'failed'. */
export const useCamera = (onPhoto) => {
    const {camera} = useServices().device;
    const [viewing, setViewing] = useState(false);
    const [problem, setProblem] = useState(null);

    const close = () => setViewing(false);

    const fail = () => {
        close();
        setProblem('failed');
    };

    const keep = (photo) => {
        close();

        if (photo) {
            onPhoto(photo);
        }
    };

    const open = async () => {
        setProblem(null);

        if (!camera.Viewfinder) {
            keep(await camera.takeWithSystemCamera());
        } else if (await camera.requestPermission()) {
            setViewing(true);
        } else {
            setProblem('denied');
        }
    };

    return {Viewfinder: camera.Viewfinder, openSettings: camera.openSettings, viewing, problem, open: () => open().catch(fail), close, keep, fail};
};
