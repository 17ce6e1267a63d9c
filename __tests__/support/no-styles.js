// Metro compiles global.css; Jest gets this in its place.
