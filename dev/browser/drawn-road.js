const WIDTH = 640;
const HEIGHT = 360;
const HORIZON = 170;
const FRAME_MS = 66;

/** A moving road as a video stream, for a computer that has no camera or refuses it. */
export function streamDrawnRoad() {
    const canvas = Object.assign(document.createElement('canvas'), {
        height: HEIGHT,
        width: WIDTH,
    });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();

    // Depths run from 0 at the horizon to 1 at the bonnet.
    function drawStrip(color, halfWidth, far, near) {
        const lineTo = (side, depth) =>
            pen.lineTo(
                WIDTH / 2 + side * halfWidth * depth,
                HORIZON + (HEIGHT - HORIZON) * depth,
            );

        pen.fillStyle = color;
        pen.beginPath();
        lineTo(-1, far);
        lineTo(1, far);
        lineTo(1, near);
        lineTo(-1, near);
        pen.fill();
    }

    const timer = setInterval(() => {
        if (!stream.active) clearInterval(timer);

        pen.fillStyle = 'lightsteelblue';
        pen.fillRect(0, 0, WIDTH, HORIZON);
        pen.fillStyle = 'darkolivegreen';
        pen.fillRect(0, HORIZON, WIDTH, HEIGHT);
        drawStrip('dimgray', WIDTH * 0.7, 0, 1);

        for (let dash = 0; dash < 6; dash += 1) {
            const share = (dash + ((performance.now() / 600) % 1)) / 6;

            drawStrip('white', 8, share ** 3, (share + 0.07) ** 3);
        }
    }, FRAME_MS);

    return stream;
}
