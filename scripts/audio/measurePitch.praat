form Measure median pitch
    sentence inputPath
endform

Read from file: inputPath$
To Pitch: 0, 60, 400
medianHz = Get quantile: 0, 0, 0.5, "Hertz"
writeInfoLine: medianHz
