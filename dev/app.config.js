module.exports = { name: 'Pressure test recorder (simulator)', slug: 'dev', platforms: ['web'] };
