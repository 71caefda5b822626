// Checks the phone projects as far as that is possible without Xcode or the Android SDK. Nothing native is compiled.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import {bundlePhone, inScratchFolder, reactNative, runNode} from './bundle-phone.js';
import {inProject} from './inProject.js';

const IOS = 'ios/TacticalEventCompanion';
const ANDROID = 'android/app/src/main';

const read = (path) => readFileSync(inProject(path), 'utf8');
const readJson = (path) => JSON.parse(read(path));
const readXml = (path) => new DOMParser({onError: onErrorStopParsing}).parseFromString(read(path), 'text/xml').documentElement;
const filesIn = (folder) => readdirSync(folder, {recursive: true});
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const childrenOf = (element) => [...element.childNodes].filter((node) => node.tagName);

const plistValue = (element) => {
    const children = childrenOf(element);

    if (element.tagName === 'dict') {
        return Object.fromEntries(children.flatMap((key, index) => (index % 2 === 0 ? [[key.textContent, plistValue(children[index + 1])]] : [])));
    }

    return {array: children.map(plistValue), true: true, false: false}[element.tagName] ?? element.textContent;
};

const readPlist = (path) => plistValue(childrenOf(readXml(path))[0]);

const {displayName, name: moduleName} = readJson('app.json');
const packages = Object.keys(readJson('package.json').devDependencies);
const [redirectScheme] = captures(read('src/device/signIn.js'), /'([\w.]+):\/oauth2redirect'/g);

const autolinking = () => {
    const {dependencies, project} = JSON.parse(reactNative('config'));
    const hasPodspec = (name) => name !== 'react-native' && readdirSync(inProject(`node_modules/${name}`)).some((file) => file.endsWith('.podspec'));
    const native = packages.filter(hasPodspec);

    assert.ok(project.android && project.ios && native.length > 0);
    native.forEach((name) => assert.ok(dependencies[name]?.platforms.android && dependencies[name].platforms.ios, `${name} is not linked on both phones`));

    return `${native.length} libraries`;
};

const codegen = () =>
    inScratchFolder((folder) => {
        const specs = packages.map((name) => readJson(`node_modules/${name}/package.json`).codegenConfig?.name).filter(Boolean);

        for (const platform of ['android', 'ios']) {
            runNode('node_modules/react-native/scripts/generate-codegen-artifacts.js', ['-p', '.', '-t', platform, '-o', join(folder, platform)]);

            const generated = filesIn(join(folder, platform)).join('\n');

            specs.forEach((spec) => assert.ok(generated.includes(spec), `Nothing was generated from ${spec} for ${platform}`));
        }

        return `${specs.length} specifications`;
    });

const androidProject = () => {
    const manifest = readXml(`${ANDROID}/AndroidManifest.xml`);
    const [application] = manifest.getElementsByTagName('application');
    const gradle = read('android/app/build.gradle');
    const resources = filesIn(inProject(`${ANDROID}/res`));
    const permissions = [...manifest.getElementsByTagName('uses-permission')]
        .filter((element) => element.getAttribute('tools:node') !== 'remove')
        .map((element) => element.getAttribute('android:name').replace('android.permission.', ''));

    assert.deepEqual(permissions.sort(), [
        ...['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'CAMERA'],
        ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'],
    ]);
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
    // React Native's Gradle plugin fills this with false in release builds.
    assert.equal(application.getAttribute('android:usesCleartextTraffic'), '${usesCleartextTraffic}');
    assert.ok(read(`${ANDROID}/res/values/strings.xml`).includes(`>${displayName}<`));
    assert.ok(read(`${ANDROID}/java/${redirectScheme.replaceAll('.', '/')}/MainActivity.kt`).includes(`"${moduleName}"`));
    assert.ok(gradle.includes(`appAuthRedirectScheme: "${redirectScheme}"`));
    assert.match(read('android/build.gradle'), /playServicesLocationVersion = "21\./);

    const xmlFiles = ['AndroidManifest.xml', ...resources.filter((file) => file.endsWith('.xml')).map((file) => `res/${file}`)];
    const xml = xmlFiles.map((file) => readXml(`${ANDROID}/${file}`).toString()).join('');
    // The notification's icon is named in JavaScript only. "abc_" resources are AppCompat's.
    const wanted = ['drawable/ic_notification', ...captures(xml, /@((?:color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+)/g)];

    for (const [kind, name] of wanted.map((reference) => reference.split('/'))) {
        assert.ok(
            xml.includes(`<${kind} name="${name}"`) || resources.some((file) => file.startsWith(kind) && file.includes(`${name}.`)),
            `No @${kind}/${name}`,
        );
    }
};

const iosSettings = () => {
    const info = readPlist(`${IOS}/Info.plist`);
    const privacy = readPlist(`${IOS}/PrivacyInfo.xcprivacy`);
    const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    assert.equal(info.CFBundleDisplayName, displayName);
    assert.deepEqual(info.NSAppTransportSecurity, {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false});
    assert.deepEqual([info.UIFileSharingEnabled, info.LSSupportsOpeningDocumentsInPlace], [false, false]);
    assert.deepEqual(info.UIBackgroundModes, ['location']);
    assert.deepEqual(info.UIAppFonts, readdirSync(inProject('node_modules/@react-native-vector-icons/material-design-icons/fonts')));
    assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['$(PRODUCT_BUNDLE_IDENTIFIER)', 'tacticalevent']);
    assert.deepEqual(captures(read(`${IOS}/de.lproj/InfoPlist.strings`), /^"(\w+)" = ".+";$/gm), purposes);
    ['Camera', 'LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Motion'].forEach((use) => assert.ok(info[`NS${use}UsageDescription`], `No text for ${use}`));
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.ok(privacy.NSPrivacyCollectedDataTypes.every((type) => type.NSPrivacyCollectedDataTypeTracking === false));
    assert.deepEqual(readPlist(`${IOS}/TacticalEventCompanion.entitlements`), {'com.apple.developer.applesignin': ['Default']});
    assert.ok(read('ios/Podfile').includes("setup_permissions(['Camera', 'LocationAccuracy', 'LocationWhenInUse'])"));
};

const iosProject = () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`);
    const swift = read(`${IOS}/AppDelegate.swift`);
    const [scene] = readPlist(`${IOS}/Info.plist`).UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const objects = captures(project, /^\t\t([0-9A-F]{24}) .*= \{/gm);

    captures(project, /\b([0-9A-F]{24})\b/g).forEach((id) => assert.ok(objects.includes(id), `The Xcode project refers to the missing object ${id}`));
    captures(project, /[=] "?(TacticalEventCompanion\/[^";]+)/g).forEach((path) => assert.ok(existsSync(inProject(`ios/${path}`)), `No ios/${path}`));
    assert.deepEqual(captures(project, /PRODUCT_BUNDLE_IDENTIFIER = "(.+)";/g), [redirectScheme, redirectScheme]);
    assert.ok(swift.includes(`withModuleName: "${moduleName}"`));
    assert.ok(swift.includes(`class ${scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')}: UIResponder, UIWindowSceneDelegate`));
    assert.equal(readXml(`${IOS}/LaunchScreen.storyboard`).getElementsByTagName('image')[0].getAttribute('name'), 'LaunchMark');

    for (const set of ['AppIcon.appiconset', 'LaunchMark.imageset'].map((name) => `${IOS}/Images.xcassets/${name}`)) {
        readJson(`${set}/Contents.json`).images.forEach(({filename}) => assert.ok(existsSync(inProject(`${set}/${filename}`)), `No ${filename}`));
    }
};

const mapAssets = () =>
    inScratchFolder((folder) => {
        const script = 'scripts/bundle-map-assets.js';
        const tiles = readdirSync(inProject('public/tiles')).map((name) => join('tiles', name));

        runNode(script, [folder]);
        assert.deepEqual(filesIn(folder).sort(), ['map.html', 'tiles', ...tiles].sort());
        ['android/app/build.gradle', `${IOS}.xcodeproj/project.pbxproj`].forEach((path) =>
            assert.ok(read(path).includes(script), `${path} does not run ${script}`),
        );
    });

const bundle = (platform) => () => {
    const bytes = bundlePhone(platform, (script) => runNode('__tests__/bundle/walk.js', [platform, script], ['--experimental-websocket']));

    return bytes === null ? 'not compiled, as Hermes has no compiler for this machine' : `${(bytes / 1e6).toFixed(2)} MB of Hermes bytecode`;
};

const CHECKS = {
    'Android manifest, resources and Gradle files': androidProject,
    'iOS property lists and Podfile': iosSettings,
    'Xcode project': iosProject,
    Autolinking: autolinking,
    Codegen: codegen,
    'Map page and tiles': mapAssets,
    'Android bundle, walked through': bundle('android'),
    'iOS bundle, walked through': bundle('ios'),
};

for (const [title, check] of Object.entries(CHECKS)) {
    try {
        const detail = check();

        console.log(`ok      ${title}${detail ? `: ${detail}` : ''}`);
    } catch (error) {
        console.error(`FAILED  ${title}\n${error.stdout ?? ''}${error.stack}`);
        process.exitCode = 1;
    }
}
