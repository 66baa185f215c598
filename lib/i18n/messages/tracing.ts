import { defineMessages } from '../defineMessages';

export const tracing = defineMessages({
  en: {
    title: 'Trace a picture',
    picture: 'Site picture',
    progress: 'Step %{number} of %{total}',
    next: 'Next',
    previousStep: 'Previous step',
    source: {
      hint: 'Put the campground’s map or a satellite screenshot under your plan, and draw over it. It is left out when you share the plan.',
      library: 'Choose a picture',
      camera: 'Take a photo',
      errors: {
        libraryDenied: {
          title: 'Photo access is off',
          message: 'Allow it in your phone’s settings.',
        },
        cameraDenied: {
          title: 'Camera access is off',
          message: 'Allow it in your phone’s settings.',
        },
        tooLarge: {
          title: 'That picture is too large',
          message:
            'It has over 50 megapixels. Take a screenshot of the part you need, and choose that.',
        },
        failed: {
          title: 'Couldn’t open that picture',
          message: 'It may be damaged. Try again, or choose another.',
        },
        writeFailed: {
          title: 'Couldn’t save the picture',
          message: 'Free up space on your phone and try again.',
        },
      },
    },
    scale: {
      title: 'Set the scale',
      hints: {
        firstPoint: 'Tap one end of a length you know: a side of the site, a scale bar or a car.',
        secondPoint: 'Now tap its other end. Pinch to zoom in for a closer look.',
        adjust: 'Tap again to move the nearer point, or enter the distance.',
      },
      useFullWidth: 'Use the picture’s whole width',
      enterDistance: 'Enter distance',
      errors: {
        tooClose: {
          title: 'Both points are in the same spot',
          message: 'Tap further apart, or zoom in first.',
        },
        outsidePicture: {
          title: 'That is outside the picture',
          message: 'Tap a point on the picture.',
        },
      },
    },
    distance: {
      title: 'How far apart are they?',
      label: 'Distance',
      parkedCar: 'It’s a parked car · %{length}',
      submit: 'Set scale',
    },
    position: {
      title: 'Line it up',
      hints: {
        emptyPlan: 'Drag your site under the cross and zoom in. Twist two fingers to rotate it.',
        existingLayout:
          'Drag the picture until it fits your layout. Twist two fingers to rotate it.',
      },
      angle: 'Picture angle',
      left: 'Move picture left',
      up: 'Move picture up',
      down: 'Move picture down',
      right: 'Move picture right',
      turnLeft: 'Rotate picture %{angle}° left',
      turnRight: 'Rotate picture %{angle}° right',
    },
    north: {
      title: 'Point to north',
      hint: 'Turn the dial to match the map’s arrow. Screenshots usually have north on top.',
      angle: 'North angle',
      pictureTop: 'Top of picture',
    },
    visibility: { hidden: 'Hide picture', faded: 'Fade picture', full: 'Show in full' },
    menu: {
      realign: 'Move or rotate',
      rescale: 'Set the scale again',
      replace: 'Replace picture',
      remove: 'Remove picture',
    },
    removal: {
      title: 'Remove the picture?',
      message: 'Your outline and everything on it stay.',
      confirm: 'Remove',
    },
    missing: {
      title: 'The picture is missing or damaged',
      message: 'Replace it, or import a backup.',
    },
  },
  'zh-TW': {
    title: '照著圖片描',
    picture: '營地底圖',
    progress: '第 %{number} 步，共 %{total} 步',
    next: '下一步',
    previousStep: '上一步',
    source: {
      hint: '把營地平面圖或衛星空照截圖墊在配置圖下面，照著描出營位。分享配置圖時不會附上底圖。',
      library: '選擇圖片',
      camera: '拍照',
      errors: {
        libraryDenied: { title: '沒有照片權限', message: '請到手機的設定開啟權限。' },
        cameraDenied: { title: '沒有相機權限', message: '請到手機的設定開啟權限。' },
        tooLarge: {
          title: '這張圖片太大了',
          message: '圖片超過 5,000 萬畫素。請把需要的部分截圖，再選那張截圖。',
        },
        failed: {
          title: '無法開啟這張圖片',
          message: '檔案可能已損毀，請再試一次或改選其他圖片。',
        },
        writeFailed: { title: '無法儲存圖片', message: '請清出手機的儲存空間後再試一次。' },
      },
    },
    scale: {
      title: '設定比例',
      hints: {
        firstPoint: '找一段已知的長度，例如營位的邊、比例尺或一輛車，點它的一端。',
        secondPoint: '再點它的另一端。用兩指放大可以點得更準。',
        adjust: '再點一下可以移動較近的點，或直接輸入距離。',
      },
      useFullWidth: '改用整張圖片的寬度',
      enterDistance: '輸入距離',
      errors: {
        tooClose: { title: '兩個點重疊了', message: '請點遠一點，或先放大圖片。' },
        outsidePicture: { title: '點到圖片外面了', message: '請點在圖片上。' },
      },
    },
    distance: {
      title: '這兩點相距多遠？',
      label: '距離',
      parkedCar: '是一輛汽車 · %{length}',
      submit: '設定比例',
    },
    position: {
      title: '對齊位置',
      hints: {
        emptyPlan: '把你的營位拖到十字下方並放大，用兩指旋轉可以把它轉正。',
        existingLayout: '拖曳底圖，對齊你的配置。用兩指可以旋轉。',
      },
      angle: '底圖角度',
      left: '底圖往左移',
      up: '底圖往上移',
      down: '底圖往下移',
      right: '底圖往右移',
      turnLeft: '底圖向左轉 %{angle}°',
      turnRight: '底圖向右轉 %{angle}°',
    },
    north: {
      title: '指出北方',
      hint: '轉動轉盤，對準地圖上的指北針。截圖通常上方是北。',
      angle: '北方角度',
      pictureTop: '圖片上方是北',
    },
    visibility: { hidden: '隱藏底圖', faded: '淡化底圖', full: '完整顯示' },
    menu: {
      realign: '移動或旋轉',
      rescale: '重設比例',
      replace: '更換底圖',
      remove: '移除底圖',
    },
    removal: {
      title: '要移除底圖嗎？',
      message: '營位範圍和上面的物件都會保留。',
      confirm: '移除',
    },
    missing: { title: '底圖遺失或已損毀', message: '請更換底圖，或匯入備份。' },
  },
});
