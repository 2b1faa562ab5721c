import { Component } from 'react';
import { Platform, View } from 'react-native';

function failure(code) {
    return Object.assign(new Error(code), { code });
}

/** expo-camera's view as its Kotlin and Swift behave. `CameraView.mounted` lists every one, oldest first. */
export class CameraView extends Component {
    static mounted = [];

    calls = [];
    hasOutput = false;
    recording = null;

    componentDidMount() {
        CameraView.mounted.push(this);
    }

    componentDidUpdate() {
        this.recording?.reject(failure('ERR_CAMERA_RECORDING_FAILED'));
    }

    componentWillUnmount() {
        this.recording?.reject(failure('ERR_CAMERA_UNMOUNTED'));
    }

    becomeReady({ hasOutput = true } = {}) {
        this.hasOutput = hasOutput;
        this.props.onCameraReady();
    }

    recordAsync(options) {
        const isIos = Platform.OS === 'ios';

        this.calls.push(options);

        return new Promise((resolve, reject) => {
            if (!this.hasOutput) {
                reject(
                    failure(
                        isIos
                            ? 'ERR_CAMERA_OUTPUT_NOT_READY'
                            : 'E_RECORDING_FAILED',
                    ),
                );
            } else if (!this.recording) this.recording = { reject, resolve };
            // On iOS an overlapping call never settles.
            else if (!isIos) reject(failure('ERR_UNEXPECTED'));
        });
    }

    stopRecording() {
        const extension = Platform.OS === 'ios' ? 'mov' : 'mp4';

        this.recording?.resolve({ uri: CameraView.writeFile(extension) });
        this.recording = null;
    }

    render() {
        return <View testID="native-camera" />;
    }
}
