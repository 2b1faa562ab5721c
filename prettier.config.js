export default {
    plugins: [
        '@ianvs/prettier-plugin-sort-imports',
        'prettier-plugin-tailwindcss',
    ],
    singleQuote: true,
    tabWidth: 4,
    tailwindConfig: './expo/tailwind.config.js',
};
