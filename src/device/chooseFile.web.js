/** Opens the browser's file chooser. Gives the file, or null when the user cancels. */
export const chooseFile = (attributes = {}) =>
    new Promise((resolve) => {
        const input = document.createElement('input');
        const finish = () => {
            input.remove();
            resolve(input.files[0] ?? null);
        };

        Object.entries({type: 'file', hidden: '', ...attributes}).forEach(([name, value]) => input.setAttribute(name, value));
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        // Safari sends no events to an input outside the page.
        document.body.append(input);
        input.click();
    });
