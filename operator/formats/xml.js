import { SaxesParser } from 'saxes';

/**
 * Calls `take({attributes, children, line, name, text})` for each outermost element with one of the names.
 * Only one is in memory at a time.
 */
export function forEachElement(xml, names, take) {
    const parser = new SaxesParser();
    const open = [];

    function addText(text) {
        if (open.length > 0) open.at(-1).text += text;
    }

    parser.on('opentag', (tag) => {
        const name = tag.name.slice(tag.name.indexOf(':') + 1);

        if (open.length === 0 && !names.includes(name)) return;

        const { attributes } = tag;
        const element = {
            attributes,
            children: [],
            line: parser.line,
            name,
            text: '',
        };

        open.at(-1)?.children.push(element);
        open.push(element);
    });
    parser.on('text', addText);
    parser.on('cdata', addText);
    parser.on('closetag', () => {
        const element = open.pop();

        if (element && open.length === 0) take(element);
    });
    parser.on('error', ({ message }) => {
        throw new Error(`The XML is broken or cut off at line ${message}`);
    });
    // The text is decoded already, and a blank line above the declaration would count as a fault.
    parser.write(xml.replace(/<\?xml\s[^>]*>/, '')).close();
}

export function findAll({ children }, name) {
    return children.flatMap((child) =>
        child.name === name ? child : findAll(child, name),
    );
}

export function textOf(element, name) {
    return findAll(element, name)[0]?.text.trim();
}
