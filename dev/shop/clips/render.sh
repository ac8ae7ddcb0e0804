#!/bin/sh
# Renders ident.mp4, the demo channel's clip, from the logo. Run it from the repository's root.
set -eu
FONT=node_modules/pretendard/dist/public/static/Pretendard-Bold.otf
TEXT="drawtext=fontfile=$FONT:fontcolor=white:x=(w-tw)/2"

ffmpeg -y -loglevel error \
  -f lavfi -i 'gradients=s=640x360:r=24:c0=0x5563D6:c1=0x5403F5:x0=0:y0=0:x1=639:y1=359:speed=0.01' \
  -loop 1 -i assets/logo-mark.png \
  -f lavfi -i 'aevalsrc=0.1*sin(2*PI*(392+98*floor(mod(t\,3)))*t)*exp(-4*mod(t\,1))' \
  -filter_complex "[1]scale=260:-1[logo];[0][logo]overlay=(W-w)/2:-8+6*sin(PI*t/2),\
$TEXT:y=218:fontsize=44:text=Showcart,\
$TEXT:y=276:fontsize=20:text='See it on TV. Buy it with six digits.':alpha='clip(3*sin(PI*t/6),0,1)',\
$TEXT:y=276:fontsize=20:text='TV에서 보고 여섯 자리로 결제':alpha='clip(-3*sin(PI*t/6),0,1)'" \
  -t 12 -c:v libx264 -crf 27 -pix_fmt yuv420p -c:a aac -b:a 24k -movflags +faststart \
  dev/shop/clips/ident.mp4
