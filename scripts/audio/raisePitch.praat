form Raise pitch
    sentence inputPath
    sentence outputPath
endform

# Resynthesis of unvoiced frames is random; the seed makes it reproducible.
random_initializeWithSeedUnsafelyButPredictably (1)
Read from file: inputPath$
# Pitch floor and ceiling, formant ratio, new median, range factor, duration factor
Change gender: 100, 400, 1.0, 200, 1.6, 1.0
Save as WAV file: outputPath$
